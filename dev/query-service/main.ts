// Usage: SERVICE_CREDENTIALS='{"apiKey":"…"}' npm run -s query-service -- TYPE URL METHOD [JSON]
import { runQuery } from './run-query';

void runQuery(process.argv.slice(2), process.env.SERVICE_CREDENTIALS).then(({ output, exitCode }) => {
  console.log(output);
  process.exitCode = exitCode;
});
