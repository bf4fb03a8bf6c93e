// The module to name in PAYMENT_ADAPTER: the built server runs on plain Node, which cannot import TypeScript.
import { tsImport } from 'tsx/esm/api';

const adapterModule = await tsImport('./adapter.ts', import.meta.url);

export default adapterModule.default;
