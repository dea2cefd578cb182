/** Fixed when the app is built. */
export function serverAddress(): string | undefined {
  return process.env.EXPO_PUBLIC_SERVER_URL;
}
