import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import { Link, Redirect, Route, Switch, useLocation } from "wouter";
import { useAction, useProfile } from "../hooks/use-server";
import { call } from "../services/api";
import { useSession } from "../services/session";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { PAGES } from "./pages";
import { useLeaveGuard } from "./use-leave-guard";

export function Shell() {
  const [location] = useLocation();
  const { academy, displayName } = useProfile();
  const { question, guardLinks } = useLeaveGuard();
  const section = `/${location.split("/")[1]}`;
  const signOut = useAction(() =>
    call("POST /admin/api/logout").finally(() => useSession.setState({ accessToken: null })),
  );

  return (
    <div className="shell" onClickCapture={guardLinks}>
      <header className="sidebar">
        <div className="identity">
          <strong>{academy.name}</strong>
          <span className="note">{displayName}</span>
        </div>
        <nav aria-label={t`Console`}>
          {PAGES.map(
            ({ path, menu }) =>
              menu && (
                <Link key={path} href={path} aria-current={path === section ? "page" : undefined}>
                  <Icon name={menu[1]} />
                  {i18n.t(menu[0])}
                </Link>
              ),
          )}
        </nav>
        <Button variant="plain" icon="log-out-outline" onClick={() => signOut.mutate()}>
          {t`Sign out`}
        </Button>
      </header>
      <main key={location}>
        <Switch>
          {PAGES.map(({ path, page }) => (
            <Route key={path} path={path} component={page} />
          ))}
          <Redirect to="/" replace />
        </Switch>
      </main>
      {question}
    </div>
  );
}
