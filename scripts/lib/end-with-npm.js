// npm passes a signal only to the shell that it started, and Debian's shell dies without
// passing it on. Without this, the server would live on and keep its data folder locked.
const shell = process.ppid;

const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 200).unref();
