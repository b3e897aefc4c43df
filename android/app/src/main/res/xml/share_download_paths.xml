<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces the paths of react-native-share's FileProvider, which cover the whole cache. -->
<paths>
    <cache-path name="shared" path="shared/" />
</paths>
