"""The SERGAS map of health services and the register of defibrillators."""

import re

from vieiro.content.vocabulary import ResourceCategory
from vieiro.importers.errors import RowError
from vieiro.importers.formats import Format, Place
from vieiro.importers.rows import Row
from vieiro.importers.sources import publishers
from vieiro.importers.sources.addresses import clean_address
from vieiro.importers.sources.values import build_place, move_article_to_front
from vieiro.resources.phones import parse_phones
from vieiro.resources.schemas import Dataset
from vieiro.resources.text import fold_text

_YES_VALUES = ("si", "s", "yes", "true", "1")
_NO_VALUES = ("no", "non", "n", "false", "0", "")
# Premises that the hospital list includes but that treat no walk-in patient.
_NON_CLINICAL_PATTERN = re.compile(
    r"biobanco|facultade|hotel pacientes|fertility|dispositivo de soporte|orient familiar"
    r"|edificio de sanidade|unidade"
)
_PSYCHIATRIC_PATTERN = re.compile(r"psiquiatric|mental")
_HOSPITAL_PATTERN = re.compile(r"hospital|sanatorio|maternidad|oncoloxico|hestia")
_ABBREVIATIONS = {
    r"^CENTRO (?=SA[UÚ]DE)": "CENTRO DE ",
    r"^C\. ?ESP\. ": "CENTRO DE ESPECIALIDADES ",
    r"^C\.M\. ": "CENTRO MEDICO ",
    r"^PAC\S* EDIFICIO H\. ": "PAC HOSPITAL ",
    r"^PAC\S* EDIFICIO C\. ESP\. ": "PAC ",
    r", S\.L\.$": "",
}
_CENTRE_PATTERN = re.compile(r"(CENTRO DE SA[UÚ]DE|CONSULTORIO) (.+)")
_CLOSED_PREMISES = ("empresa privada", "residencia de maiores")
_MOBILE_OR_PRIVATE_PATTERN = re.compile(
    r"vehicul|ambulancia|coche|patrull|furgon|camion|movil|mobil|embarcacion|buque"
    r"|domicilio|vivi?enda|militar"
)


def _get_service_key(row: Row) -> str:
    """The sites of one hospital complex share an Identificador, so the name is part of the key."""
    return f"{row.require_text('identificador').upper()} {fold_text(row.require_text('nombre'))}"


def _has_urgent_care(row: Row) -> bool:
    value = fold_text(row.get_text("servicio_de_urgencias"))
    if value not in _YES_VALUES + _NO_VALUES:
        raise RowError("servicio_de_urgencias is neither Sí nor No")
    return value in _YES_VALUES


def _get_service_category(row: Row) -> ResourceCategory | None:
    kind = fold_text(row.require_text("tipo"))
    if "farmacia" in kind:
        return "pharmacy"
    if "centros de salud" in kind or "urgencias" in kind:
        return "out_of_hours" if _has_urgent_care(row) else "health_centre"
    if "donacion" in kind:
        return None
    if "hospital" not in kind:
        raise RowError("tipo is not a known type of health service")
    name = fold_text(row.get_text("nombre"))
    if _NON_CLINICAL_PATTERN.search(name):
        return None
    is_public = fold_text(row.get_text("titularidad")) == "publico"
    is_psychiatric = _PSYCHIATRIC_PATTERN.search(
        fold_text(f"{name} {row.get_text('tipo_de_centro')}")
    )
    if _has_urgent_care(row) and is_public and not is_psychiatric:
        return "emergency_department"
    return (
        "hospital" if _has_urgent_care(row) or _HOSPITAL_PATTERN.search(name) else "health_centre"
    )


def _format_service_name(text: str) -> str:
    """Return `CENTRO DE SAUDE O PINO` for `CENTRO SAUDE PINO (O)`."""
    name = text.upper()
    for pattern, replacement in _ABBREVIATIONS.items():
        name = re.sub(pattern, replacement, name)
    match = _CENTRE_PATTERN.fullmatch(name)
    return f"{match[1]} {move_article_to_front(match[2])}" if match else name


def _convert_service_row(row: Row) -> Place | None:
    category = _get_service_category(row)
    if category is None:
        return None
    # A complex's Identificador denotes its site with the emergency department.
    is_annex = "hospital" in fold_text(row.get_text("tipo")) and category != "emergency_department"
    identifier = _get_service_key(row) if is_annex else row.get_text("identificador").upper()
    return build_place(
        row,
        [f"sergas:{identifier}"],
        category=category,
        name="" if category == "pharmacy" else _format_service_name(row.get_text("nombre")),
        official=category != "pharmacy" and fold_text(row.get_text("titularidad")) != "privado",
        phones=parse_phones(row.get_text("telefono_del_punto")),
        address=clean_address(row.get_text("direccion_del_punto")),
        town=move_article_to_front(row.get_text("municipio")).upper(),
    )


def _convert_defibrillator_row(row: Row) -> Place | None:
    """Keeps the devices at a fixed place that a passer-by can reach."""
    location = row.get_text("ubicacion")
    if fold_text(row.get_text("tipo")) in _CLOSED_PREMISES:
        return None
    if _MOBILE_OR_PRIVATE_PATTERN.search(fold_text(location)):
        return None
    return build_place(
        row,
        [f"aed:{row.get_text('id')}"],
        category="defibrillator",
        name=location,
        town=row.get_text("concello"),
    )


SERGAS_FORMAT = Format(
    name="SERGAS health services",
    publisher=publishers.SERGAS,
    required_columns=(
        "identificador",
        "nombre",
        "tipo",
        "servicio_de_urgencias",
        "titularidad",
        "latitude",
        "longitude",
    ),
    column_aliases={
        "nombre_del_punto": "nombre",
        "tipo_categoria_del_punto": "tipo",
        "indicador_publico_privado": "titularidad",
        "coordenada_x": "longitude",
        "coordenada_y": "latitude",
    },
    get_key=_get_service_key,
    convert_row=_convert_service_row,
    dataset=Dataset("sergas", "register"),
    lists_every_place=True,
)
DEFIBRILLATOR_FORMAT = Format(
    name="Defibrillators",
    publisher=publishers.DEFIBRILLATORS,
    required_columns=("id", "ubicacion", "tipo", "latitude", "longitude"),
    get_key=lambda row: row.require_text("id"),
    convert_row=_convert_defibrillator_row,
    dataset=Dataset("defibrillators", "register"),
    lists_every_place=True,
)
