"""The book's own words, in each language."""

from dataclasses import dataclass

from vieiro.schemas import Language


@dataclass(frozen=True)
class BookLabels:
    subtitle: str
    walk: str
    day: str
    days: str
    distance: str
    climb: str
    photos: str
    map: str
    colophon: str


LABELS: dict[Language, BookLabels] = {
    "gl": BookLabels(
        subtitle="Diario do Camiño",
        walk="O percorrido",
        day="Día",
        days="días",
        distance="distancia",
        climb="subida",
        photos="fotos",
        map="Mapa",
        colophon="Feito con Vieiro",
    ),
    "es": BookLabels(
        subtitle="Diario del Camino",
        walk="El recorrido",
        day="Día",
        days="días",
        distance="distancia",
        climb="subida",
        photos="fotos",
        map="Mapa",
        colophon="Hecho con Vieiro",
    ),
    "en": BookLabels(
        subtitle="A Camino diary",
        walk="The walk",
        day="Day",
        days="days",
        distance="distance",
        climb="climb",
        photos="photos",
        map="Map",
        colophon="Made with Vieiro",
    ),
    "de": BookLabels(
        subtitle="Ein Pilgertagebuch",
        walk="Der Weg",
        day="Tag",
        days="Tage",
        distance="Strecke",
        climb="Aufstieg",
        photos="Fotos",
        map="Karte",
        colophon="Erstellt mit Vieiro",
    ),
    "fr": BookLabels(
        subtitle="Journal du Chemin",
        walk="Le parcours",
        day="Jour",
        days="jours",
        distance="distance",
        climb="montée",
        photos="photos",
        map="Carte",
        colophon="Créé avec Vieiro",
    ),
    "it": BookLabels(
        subtitle="Diario del Cammino",
        walk="Il percorso",
        day="Giorno",
        days="giorni",
        distance="distanza",
        climb="salita",
        photos="foto",
        map="Mappa",
        colophon="Creato con Vieiro",
    ),
    "pt": BookLabels(
        subtitle="Diário do Caminho",
        walk="O percurso",
        day="Dia",
        days="dias",
        distance="distância",
        climb="subida",
        photos="fotos",
        map="Mapa",
        colophon="Feito com o Vieiro",
    ),
}
