import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {getErrorText} from '../../utils';
import {Banner} from '../Banner/Banner';

/** Shows and announces a thrown `error` in the user's words; nothing for null. */
export function ErrorBanner({error, ...bannerProps}) {
  const message = error && getErrorText(error);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Banner tone="error" message={message} {...bannerProps} />
  ) : null;
}
