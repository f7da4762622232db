/*
 * On a phone, a screen keeps its layout while another covers it. The web stack navigator sets
 * display: none instead, so FlashList caches a row height of 0 and may never render a row again.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
