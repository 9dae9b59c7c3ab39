/** Runs a command, and reports a failure as one line instead of a stack trace. */
export async function runCommand(main) {
  // A reader such as `head` may stop early.
  process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1));
  try {
    await main(process.argv.slice(2));
  } catch (error) {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  }
}
