// Browsers bring their own gestures, so the library stays out of the web bundle.
export { Fragment as GestureRoot } from "react";
