import { expect, test } from 'vitest';
import { contract } from '../src/contract';
import { openApiDocument } from '../src/contract/openApi';

const { paths } = openApiDocument('1.0.0');

test('every endpoint is described', () => {
  const described = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);
  expect(described.sort()).toEqual(Object.keys(contract).sort());
});

test('an input is split over the path, the query and the body', () => {
  const cancel = paths['/lessons/{id}/cancel'].post;
  expect(cancel.parameters[0]).toMatchObject({ name: 'id', in: 'path', required: true });
  expect(cancel.requestBody.content['application/json'].schema.required).toEqual(['reason']);
  expect(paths['/lessons'].get.parameters[0]).toMatchObject({
    name: 'from',
    in: 'query',
    required: true,
  });
  expect(
    paths['/students/{id}/documents'].post.requestBody.content['multipart/form-data'].schema
      .required,
  ).toEqual(['kind', 'file']);
});
