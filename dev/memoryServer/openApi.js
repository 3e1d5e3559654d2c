import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import specification from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, logger: false, validateSchema: false }));
ajv.addSchema({ components: specification.components }, 'openapi');

const normalizePath = (path) => path.replace(/^\/api/, '').replace(/\{\w+\}/g, '{}');

function findOperation(route) {
  const [method, path] = route.split(' ');
  const entry = Object.entries(specification.paths).find(
    ([specifiedPath]) => normalizePath(specifiedPath) === normalizePath(path),
  );
  const operation = entry?.[1][method.toLowerCase()];
  if (!operation) {
    throw new Error(`${route} is not in openapi.json`);
  }
  return operation;
}

function checkJson(description, content, value) {
  const reference = content?.['application/json']?.schema.$ref;
  const validate = reference && ajv.getSchema(`openapi${reference}`);
  if (validate && !validate(value)) {
    throw new Error(`${description} violates openapi.json: ${JSON.stringify(validate.errors)}`);
  }
}

export function checkRequestBody(route, body) {
  checkJson(`The request to ${route}`, findOperation(route).requestBody?.content, body);
}

/** Throws if `body` violates the route's success response. Returns that response's status. */
export function checkResponseBody(route, body) {
  const [status, response] = Object.entries(findOperation(route).responses).find(([code]) =>
    code.startsWith('2'),
  );
  checkJson(`The response of ${route}`, response.content, body);
  return Number(status);
}

/** Returns the properties of `record` that the OpenAPI schema `schemaName` declares. */
export function selectSchemaFields(schemaName, record) {
  const names = Object.keys(specification.components.schemas[schemaName].properties);
  return Object.fromEntries(names.map((name) => [name, record[name]]));
}
