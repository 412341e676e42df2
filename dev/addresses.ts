// Phone and browser entries import this file, so it must stay free of Node imports.

export const DEV_PROJECT = 'demo-dueashore';
export const DEV_REGION = 'us-central1';
export const DEV_HOST = '127.0.0.1';

export const DEV_PORTS = {
  page: 5173,
  hosting: 5050,
  functions: 5001,
  auth: 9099,
  firestore: 8080,
  smtp: 2525,
  metro: 8081,
};

export const DEMO_EMAIL = 'demo@example.com';
