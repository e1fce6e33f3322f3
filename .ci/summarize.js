// Prints "N passed, M failed" from the Jest and Playwright reports. Usage: summarize.js FAILED_STEP_COUNT
const { existsSync, readFileSync } = require('node:fs');

function readReport(filePath) {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
}

const { numPassedTests = 0, numFailedTests = 0 } = readReport('jest-results.json');
const { expected = 0, unexpected = 0 } = readReport('test-results/playwright.json').stats ?? {};

// A step can fail without a failed test, and must still count.
const failedCount = Math.max(numFailedTests + unexpected, Number(process.argv[2]));
console.log(`${numPassedTests + expected} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
