<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- FILE_STORE_DIRECTORY in src/native/adapters/createNativeServices.ts -->
    <files-path name="store" path="store/" />
</paths>
