/** Runs a script's body, and turns a failure into its message and a non-zero exit. */
function main(body) {
  body().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

module.exports = { main };
