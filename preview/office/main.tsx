import {createRoot} from 'react-dom/client';
import {BackOffice} from './BackOffice';

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(<BackOffice />);
}
