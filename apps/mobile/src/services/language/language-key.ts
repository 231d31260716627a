/** Where the chosen language is stored. It belongs to the device, so it outlasts a sign-out. */
export const LANGUAGE_KEY = "language";
