import './global.css';
import './features/inbox/background-task';

import { registerRootComponent } from 'expo';

import { Root } from './app/root';

registerRootComponent(Root);
