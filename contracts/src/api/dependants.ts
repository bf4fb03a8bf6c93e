import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import {
  allowBlank,
  birthDateField,
  cpfField,
  defineTextField,
  idField,
  idParams,
  nameField,
  pageQuery,
  timestampField,
} from '../fields';

const dependantSchema = z.object({
  id: idField,
  memberId: idField,
  name: z.string(),
  birthDate: z.iso.date(),
  relationship: z.string(),
  cpf: z.string().nullable(),
  createdAt: timestampField,
});
export type Dependant = z.infer<typeof dependantSchema>;

export const dependantInput = z.object({
  name: nameField,
  birthDate: birthDateField,
  relationship: defineTextField(60).min(1),
  cpf: allowBlank(cpfField),
});
export type DependantInput = z.infer<typeof dependantInput>;

export const dependantApi = {
  listDependants: defineEndpoint({
    method: 'get',
    path: '/dependants',
    summary: "List the member's dependants, oldest record first",
    query: pageQuery,
    response: wrapPage(dependantSchema),
  }),
  createDependant: defineEndpoint({
    method: 'post',
    path: '/dependants',
    summary: 'Add a dependant',
    body: dependantInput,
    response: wrapItem(dependantSchema),
    creates: true,
  }),
  updateDependant: defineEndpoint({
    method: 'put',
    path: '/dependants/:id',
    summary: 'Update a dependant',
    params: idParams,
    body: dependantInput,
    response: wrapItem(dependantSchema),
  }),
  deleteDependant: defineEndpoint({
    method: 'delete',
    path: '/dependants/:id',
    summary: 'Delete a dependant. Their bookings stay',
    params: idParams,
    response: emptyResponse,
  }),
};
