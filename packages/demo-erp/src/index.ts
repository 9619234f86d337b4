export {buildErp} from './buildErp';
