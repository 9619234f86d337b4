<?xml version="1.0" encoding="utf-8"?>
<!-- Plain HTTP for Metro and the demo ERP. 10.0.2.2 is an emulator's name for its host's loopback. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">127.0.0.1</domain>
        <domain includeSubdomains="false">10.0.2.2</domain>
    </domain-config>
</network-security-config>
