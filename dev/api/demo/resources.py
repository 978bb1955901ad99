"""Three invented businesses on the stage from Sarria to Portomarín, with drawn galleries."""

import csv
import tempfile
from pathlib import Path
from typing import Any

from sqlalchemy.orm import Session

from dev.api.demo.drawings import draw_dormitory, draw_house, draw_table, render_drawing
from vieiro.importers.service import import_path
from vieiro.resources.editing import create_resource
from vieiro.resources.models import ResourceRow
from vieiro.services import Services

DESCRIPTION = {
    "gl": "Negocio inventado para probar a guía. Non existe.",
    "es": "Negocio inventado para probar la guía. No existe.",
    "en": "An invented business for trying the guide. It does not exist.",
    "de": "Ein erfundener Betrieb zum Ausprobieren der App. Es gibt ihn nicht.",
    "fr": "Un établissement inventé pour essayer le guide. Il n’existe pas.",
    "it": "Un’attività inventata per provare la guida. Non esiste.",
    "pt": "Negócio inventado para experimentar o guia. Não existe.",
}

# They have no phone, because any valid number could reach a real person.
DEMO_RESOURCES: dict[str, dict[str, Any]] = {
    "demo-hostel": {
        "category": "private_hostel",
        "name": {"gl": "Albergue Imaxinario (demo)"},
        "town": "Portomarín",
        "lat": 42.8081,
        "lng": -7.6148,
        "opening_hours": {"gl": "12:00-22:30"},
        "facilities": ["dormitory", "kitchen", "laundry", "wifi", "lockers", "terrace"],
        "bed_count": 24,
        "price_eur": 14,
    },
    "demo-restaurant": {
        "category": "restaurant",
        "name": {"gl": "Mesón Ficticio (demo)"},
        "town": "Sarria",
        "lat": 42.7772,
        "lng": -7.4166,
        "opening_hours": {"gl": "Tu-Su 12:30-16:00,19:00-23:00"},
        "facilities": ["terrace", "vegetarian", "card_payment"],
    },
    "demo-rural-house": {
        "category": "rural_house",
        "name": {"gl": "Casa Inventada (demo)"},
        "town": "Ferreiros",
        "lat": 42.7839,
        "lng": -7.5329,
        "facilities": ["wifi", "meals", "heating", "pets"],
        "bed_count": 10,
    },
}

GALLERIES = {
    "demo-hostel": ("#00707A", [draw_house, draw_dormitory, draw_table]),
    "demo-restaurant": ("#C8452D", [draw_table, draw_house]),
    "demo-rural-house": ("#2563B8", [draw_house, draw_table]),
}


def seed_resources(session: Session, services: Services) -> None:
    for resource_id, values in DEMO_RESOURCES.items():
        if session.get(ResourceRow, resource_id) is None:
            fields = values | {"description": DESCRIPTION, "website": "https://example.org"}
            create_resource(session, fields, services.clock.now(), resource_id)
    with tempfile.TemporaryDirectory() as directory:
        import_path(session, write_galleries(Path(directory)), [], services.media_store)


def write_galleries(directory: Path) -> Path:
    """Writes the images and returns the path of their photo manifest."""
    manifest_path = directory / "credits.csv"
    with manifest_path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(["file", "author", "licence", "resource"])
        for resource_id, (accent, scenes) in GALLERIES.items():
            for index, draw_scene in enumerate(scenes):
                file_name = f"{resource_id}-{index}.png"
                render_drawing(draw_scene, accent).save(directory / file_name, compress_level=1)
                writer.writerow([file_name, "Vieiro", "demo drawing", resource_id])
    return manifest_path
