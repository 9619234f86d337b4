export {startGateway} from './startGateway';
