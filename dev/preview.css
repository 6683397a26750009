/*
 * On a phone, an inactive screen keeps its layout. In a browser the navigator removes it, and
 * FlashList then measures every row at zero height and mounts them all. This restores the phone's
 * behaviour. Native bundles ignore CSS.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
