import type { Routes } from "./routes";

export const serviceRoutes: Routes = async (app) => {
  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () =>
    app.swagger(),
  );
};
