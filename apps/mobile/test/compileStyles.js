const { execSync } = require("node:child_process");

/** Metro runs Tailwind for the app. Here it runs once, and the workers inherit the result. */
module.exports = function compileStyles({ rootDir }) {
  process.env.COMPILED_STYLES = execSync("npx tailwindcss --input global.css", {
    cwd: rootDir,
    env: { ...process.env, NATIVEWIND_OS: "native" },
    encoding: "utf8",
    stdio: "pipe",
  });
};
