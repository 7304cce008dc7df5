<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Illustrative rates</gesmes:subject>
  <Cube>
    <Cube time="2027-01-04">
      <Cube currency="USD" rate="1.1"/>
      <Cube currency="JPY" rate="165"/>
      <Cube currency="CZK" rate="25"/>
      <Cube currency="DKK" rate="7.45"/>
      <Cube currency="GBP" rate="0.85"/>
      <Cube currency="HUF" rate="390"/>
      <Cube currency="PLN" rate="4.3"/>
      <Cube currency="SEK" rate="11.2"/>
      <Cube currency="CHF" rate="0.95"/>
      <Cube currency="NOK" rate="11.5"/>
      <Cube currency="AUD" rate="1.7"/>
      <Cube currency="BRL" rate="6.2"/>
      <Cube currency="CAD" rate="1.5"/>
      <Cube currency="CNY" rate="8"/>
      <Cube currency="MXN" rate="21"/>
      <Cube currency="NZD" rate="1.85"/>
    </Cube>
  </Cube>
</gesmes:Envelope>
