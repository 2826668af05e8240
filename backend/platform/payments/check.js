import { startNamedModule } from '../modules.js';
import { providerContract } from './contract.js';
import { startProviderModule } from './provider.js';

const [providerFile, payerFile] = process.argv.slice(2);
const { env } = process;

if (!payerFile) {
  process.stderr.write('Usage: node backend/platform/payments/check.js PROVIDER_MODULE PAYER_MODULE\n');
  process.exit(2);
}

providerContract(
  providerFile,
  async () => ({
    provider: await startProviderModule(providerFile, env),
    finish: await startNamedModule('PAYER_MODULE', payerFile, { env }),
  }),
  env.RAS_PUBLIC_URL || undefined,
);
