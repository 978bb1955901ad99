import './fonts.css';

const MAX_PHONE_WIDTH_PX = 700;

// A wide window shows the frame and the switches. The frame's iframe is phone-sized, so it loads
// this page again and takes the first branch.
if (window.innerWidth <= MAX_PHONE_WIDTH_PX || window.parent !== window) {
  void import('./phone/startPhone').then(({ startPhone }) => startPhone());
} else {
  void import('./shell/startShell').then(({ startShell }) => startShell());
}
