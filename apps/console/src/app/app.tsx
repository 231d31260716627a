import { Route, Router, Switch } from "wouter";
import { ProfileContext, useRead } from "../hooks/use-server";
import { SetupPage } from "../pages/entry/setup-page";
import { SignInPage } from "../pages/entry/sign-in-page";
import { usePreferences } from "../services/preferences";
import { useSession } from "../services/session";
import { Loaded } from "../ui/loaded";
import { ToastHost } from "../ui/status";
import { Shell } from "./shell";

export function App() {
  // Nothing below is memoised, so this rewords the whole console when the language changes.
  usePreferences();
  const { accessToken } = useSession();
  return (
    <Router base="/admin">
      <Switch>
        <Route path="/setup">
          <SetupPage />
        </Route>
        <Route>{accessToken ? <SignedIn key={accessToken} /> : <SignInPage />}</Route>
      </Switch>
      <ToastHost />
    </Router>
  );
}

function SignedIn() {
  const query = useRead("GET /admin/api/me");
  if (!query.data) {
    return (
      <main className="entry">
        <Loaded query={query}>{() => null}</Loaded>
      </main>
    );
  }
  return (
    <ProfileContext value={query.data}>
      <Shell />
    </ProfileContext>
  );
}
