/*
 * In a browser, React Navigation hides a covered screen with `display: none`. Its rows then measure 0 px, so a
 * virtualised list mounts them all. This keeps the screen laid out, as it is on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
