import {zodResolver} from '@hookform/resolvers/zod';
import {requiredTextSchema} from '@routebook/domain';
import {useForm} from 'react-hook-form';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useSessionStore} from '../../../hooks/useStores';

const FIELDS_BY_ERROR_CODE = {
  INVALID_SERVER_ADDRESS: 'serverAddress',
  INSECURE_SERVER_ADDRESS: 'serverAddress',
  INVALID_INVITATION: 'invitationCode',
};

/** A form of `schema` and a `serverAddress`, to which `authenticate` goes. */
export function useServerForm({schema, defaultValues, authenticate}) {
  const sessionStore = useSessionStore();
  const form = useForm({
    resolver: zodResolver(schema.extend({serverAddress: requiredTextSchema})),
    defaultValues,
  });
  const submission = useFormSubmit(
    form,
    ({serverAddress, ...credentials}) => {
      sessionStore.setServerAddress(serverAddress);
      return authenticate(credentials);
    },
    FIELDS_BY_ERROR_CODE,
  );
  return {form, ...submission};
}
