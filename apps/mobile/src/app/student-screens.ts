export { AssignmentScreen } from "@/screens/assignment-screen";
export { HistoryScreen } from "@/screens/history-screen";
export { MistakesScreen } from "@/screens/mistakes-screen";
export { PlayerScreen } from "@/screens/player-screen";
export { RecordingsScreen } from "@/screens/recordings-screen";
export { ResultScreen } from "@/screens/result-screen";
