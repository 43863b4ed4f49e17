import { CONTRACT } from '../payments/gateway-contract';
import { loadGateway } from '../payments/live-gateway.module';

export async function checkGateway(name, options) {
  const gateway = await loadGateway(name);
  let failures = 0;
  for (const [promise, check] of Object.entries(CONTRACT)) {
    try {
      await check(gateway, options);
      console.log(`ok      ${promise}`);
    } catch (error) {
      failures += 1;
      console.log(`FAILED  ${promise}\n${error.message}`);
    }
  }
  process.exit(failures > 0 ? 1 : 0);
}
