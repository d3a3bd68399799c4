/** The browser preview: the real App, with stand-ins for the phone handed in as services. */
import './preview/phoneSwitch.css';

import { registerRootComponent } from 'expo';

import { PhoneFrame } from './preview/PhoneFrame';
import { PreviewApp } from './preview/PreviewApp';

const MAX_PHONE_WIDTH = 600;

// A desktop window shows a frame with controls. The frame loads this page again at phone size.
registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : PreviewApp);
