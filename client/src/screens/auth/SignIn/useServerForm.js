import {requiredTextSchema} from '@routebook/domain';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useSessionStore} from '../../../hooks/useStores';

const FIELDS_BY_ERROR_CODE = {
  INVALID_SERVER_ADDRESS: 'serverAddress',
  INSECURE_SERVER_ADDRESS: 'serverAddress',
  INVALID_INVITATION: 'invitationCode',
};

/** A form of `schema` and a `serverAddress`, to which `authenticate` goes. */
export function useServerForm({schema, defaultValues, authenticate}) {
  const sessionStore = useSessionStore();
  const form = useSchemaForm({
    schema: schema.extend({serverAddress: requiredTextSchema}),
    defaultValues,
    fieldsByErrorCode: FIELDS_BY_ERROR_CODE,
    onSubmit: ({serverAddress, ...credentials}) => {
      sessionStore.setServerAddress(serverAddress);
      return authenticate(credentials);
    },
  });
  return {form, submission: useAsyncAction(form.submit)};
}
