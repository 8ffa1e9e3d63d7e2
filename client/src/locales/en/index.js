export {auth} from './auth';
export {common} from './common';
export {errors} from './errors';
export {settings} from './settings';
export {validation} from './validation';
