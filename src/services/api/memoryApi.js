export * from '../../../tests/support/memoryApi.js';
