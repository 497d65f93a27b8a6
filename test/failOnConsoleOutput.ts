import {format} from 'node:util';

const messages: string[] = [];

function recordMessage(...values: unknown[]) {
  messages.push(format(...values));
}

console.warn = recordMessage;
console.error = recordMessage;

afterEach(() => {
  const output = messages.splice(0).join('\n');
  if (output) {
    throw new Error(
      `Expected no console warning or error, received:\n${output}`,
    );
  }
});
