import {getErrorText} from '../../utils';
import {Banner} from '../Banner/Banner';

/** Shows a thrown `error` in the user's words, and nothing for null. */
export function ErrorBanner({error, ...bannerProps}) {
  return error ? (
    <Banner tone="error" message={getErrorText(error)} {...bannerProps} />
  ) : null;
}
