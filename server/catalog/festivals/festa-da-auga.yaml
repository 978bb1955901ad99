town: Vilagarcía de Arousa
lat: 42.59417
lng: -8.75883
source_ids: [festivals, sergas]
rule: { date: 08-16 }
title:
  gl: San Roque e Festa da Auga
  es: San Roque y Fiesta del Agua
  en: San Roque and the Water Festival
  de: San Roque und Wasserfest
  fr: Saint-Roch et fête de l’eau
  it: San Rocco e festa dell’acqua
  pt: São Roque e Festa da Água
description:
  gl: Tras a procesión do santo cae auga desde balcóns e mangueiras. Protexe o móbil e a credencial.
  es: Tras la procesión del santo cae agua desde balcones y mangueras. Protege el móvil y la credencial.
  en: After the saint’s procession, water pours from balconies and hoses. Keep your phone and credential dry.
  de: Nach der Prozession kommt Wasser von Balkonen und aus Schläuchen. Handy und Pilgerausweis gut einpacken.
  fr: Après la procession du saint, l’eau tombe des balcons et des tuyaux. Gardez téléphone et crédenciale au sec.
  it: Dopo la processione del santo piove acqua da balconi e idranti. Tieni all’asciutto telefono e credenziale.
  pt: Depois da procissão do santo, cai água de varandas e mangueiras. Convém proteger o telemóvel e a credencial.
