import {i18n} from '../locales';
import {formatQuantity} from './numberFormat';

/** Five decimals are about a metre. */
const COORDINATE_SCALE = 5;
const METERS_PER_KILOMETER = 1000;

/** "51.50812, -0.12806" in every language, which is how maps read it. */
export function formatCoordinates({lat, lng}) {
  return `${lat.toFixed(COORDINATE_SCALE)}, ${lng.toFixed(COORDINATE_SCALE)}`;
}

/** "350 m" or "1.4 km". */
export function formatDistance(meters) {
  return meters < METERS_PER_KILOMETER
    ? formatQuantity(meters, i18n.t('team.location.meters'))
    : formatQuantity(
        (meters / METERS_PER_KILOMETER).toFixed(1),
        i18n.t('team.location.kilometers'),
      );
}
