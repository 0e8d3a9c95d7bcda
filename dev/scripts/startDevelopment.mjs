// Runs the development server and Expo until either exits. Arguments are passed to `expo start`.
import { startExpo, startPython, waitForExit } from "./processes.mjs";

const expoArgs = process.argv.slice(2);
const host = expoArgs.includes("--localhost") ? "127.0.0.1" : "0.0.0.0";
// The app reads the same variable.
const port = process.env.EXPO_PUBLIC_API_PORT ?? "8000";

const server = startPython("dev.server.main", ["--host", host, "--port", port]);
// Expo inherits the terminal, which it needs to draw the QR code and read key presses.
const expo = startExpo(["start", ...expoArgs]);

process.exit(await Promise.race([waitForExit(server), waitForExit(expo)]));
