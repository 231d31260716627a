import { AppState, type AppStateStatus } from "react-native";

const listeners = new Set<(state: AppStateStatus) => void>();

export const appState = {
  set(state: AppStateStatus) {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
  reset() {
    AppState.currentState = "active";
    AppState.addEventListener = (event, listener) => {
      if (event === "change") listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
};
