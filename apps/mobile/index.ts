import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import "./src/global.css";

registerRootComponent(App);
