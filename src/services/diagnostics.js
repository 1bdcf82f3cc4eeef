import axios from 'axios';

const REPORT_TIMEOUT_MS = 10_000;

export function createDiagnostics({ url }) {
  return {
    async report(event) {
      if (!url) return;
      // React Native sends cookies by default, which would let a server link events together.
      await axios.post(url, event, { timeout: REPORT_TIMEOUT_MS, withCredentials: false });
    },
  };
}
