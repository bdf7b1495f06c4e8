const SWITCH = 'div:has(> input[role="switch"])';

// react-native-web ignores thumbColor while a switch is on, and draws a smaller switch than a phone.
const PHONE_SWITCH_STYLES = `
  ${SWITCH} { width: 51px !important; height: 31px !important; }
  ${SWITCH} > div:first-child { width: 100%; height: 100%; border-radius: 16px !important; }
  ${SWITCH} > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin-top: 2px;
    margin-inline-start: 2px !important;
    background-color: white !important;
    box-shadow: none;
  }
  ${SWITCH}:has(:checked) > div:nth-child(2) { margin-inline-start: -29px !important; }
`;

/** Draws the native controls that a browser lacks as they look on a phone. */
export function installPreviewStyles(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_SWITCH_STYLES}</style>`);
}
