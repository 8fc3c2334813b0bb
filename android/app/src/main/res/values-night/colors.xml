<resources>
  <color name="primary">#7AD7C1</color>
  <color name="background">#0E1412</color>
  <color name="surface">#1A2220</color>
  <color name="surfaceVariant">#2F3A36</color>
  <color name="onSurface">#E4EBE8</color>
  <color name="onSurfaceVariant">#A9B7B1</color>
</resources>
