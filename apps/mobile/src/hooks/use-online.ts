import { useStore } from "zustand";
import { connectivity } from "@/services/connectivity";

export const useOnline = (): boolean => useStore(connectivity, (state) => state.online);
