// The parts of the in-memory server that tests in src/ use.
export { HttpError } from '../dev/memoryServer/HttpError.js';
export { createPage } from '../dev/memoryServer/collection.js';
export { MEMORY_SERVER_PASSWORD } from '../dev/memoryServer/routes/auth.js';
export { NONE_DROPPED } from '../dev/memoryServer/routes/locations.js';
