import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

const URL_PATTERN = /"url":"([^"]+)"/;

/**
 * Starts `entryPoint` as a child process, on a free port and a temporary database. The working
 * directory must be the project's root. Rejects with the output if the process exits at start-up.
 */
export const startServerProcess = async ({ entryPoint = "dev/server.js", environment } = {}) => {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "roamcall-"));
  const env = { PORT: "0", DATABASE_PATH: path.join(directory, "test.sqlite"), ...environment };
  let child;
  let exited;

  const server = {
    databasePath: env.DATABASE_PATH,
    /** The stdout and stderr of the current process. */
    output: "",
    /** After `stop` or `kill`, starts again with the same port and database. */
    async start() {
      server.output = "";
      child = spawn(process.execPath, [entryPoint], { env, stdio: ["ignore", "pipe", "pipe"] });
      exited = once(child, "close");
      server.url = await new Promise((resolve, reject) => {
        const appendOutput = (text) => {
          server.output += text;
          const match = URL_PATTERN.exec(server.output);
          if (match) resolve(match[1]);
        };
        child.stdout.setEncoding("utf8").on("data", appendOutput);
        child.stderr.setEncoding("utf8").on("data", appendOutput);
        exited.then(([exitCode]) => {
          reject(new Error(`${entryPoint} exited with code ${exitCode}: ${server.output}`));
        }, reject);
      });
      env.PORT = new URL(server.url).port;
    },
    /** Resolves to the exit code, which is null if the signal ended the process. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    },
    kill: () => server.stop("SIGKILL"),
    async restart(signal) {
      await server.stop(signal);
      await server.start();
    },
    /** Kills the process and deletes its database. */
    async close() {
      await server.kill();
      await fs.rm(directory, { recursive: true, force: true });
    },
  };

  try {
    await server.start();
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
};
