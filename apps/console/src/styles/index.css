/* The colours, as --card and the like, and the icon font come from the app: see build-console.ts. */
@import "app:theme";
@import "./base.css";
@import "./layout.css";
@import "./controls.css";
@import "./content.css";
@import "./dialogs.css";
@import "./imports.css";
