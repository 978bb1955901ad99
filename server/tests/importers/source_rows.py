"""Invented rows in each publisher's format, all beside the test guide's first stage."""


def build_feature(properties, *, lat=42.801, lng=-7.58, feature_id=None):
    geometry = {"type": "Point", "coordinates": [lng, lat]}
    return {"type": "Feature", "id": feature_id, "geometry": geometry, "properties": properties}


def build_reat_row(**values):
    return {
        "signatura": "H-LU-000001",
        "denominacion": "PENSION O MUIÑO",
        "telefono": "",
        "tipo": "PENSIONES",
        "especialidad": "",
        "plazas": "12",
        "longitud": "-7,58",
        "latitud": "42,801",
        "correo_promocional": "owner@example.org",
        "direccion": "CALLE MAIOR Nº 4, PISO 1",
        "lugar": "",
        "municipio": "ALBA",
    } | values


def build_reat_rows(count):
    """Returns distinct guesthouses about 110 m apart."""
    return [
        build_reat_row(
            signatura=f"H-LU-{index:06}",
            denominacion=f"POUSO {index}",
            latitud=42.79 + index / 1000,
        )
        for index in range(count)
    ]


def build_official_hostel_row(**values):
    hostel = {
        "signatura": "",
        "denominacion": "ALBERGUE DE PEREGRINOS DE ALBA",
        "tipo": "ALBERGUES TURÍSTICOS",
        "especialidad": "XACOBEO",
    }
    return build_reat_row(**hostel | values)


def build_sergas_row(*, kind="Centros de salud", urgent="No", ownership="", centre="", **values):
    return {
        "Identificador": values.get("identifier", "001/85/A"),
        "Nombre del punto": values.get("name", "CENTRO SAUDE PINO (O)"),
        "Dirección del punto": values.get("address", "CALLE CONCELLO (DO) 013"),
        "Municipio": values.get("municipality", "PINO (O)"),
        "Teléfono del punto": "982000001",
        "Coordenada X": values.get("lng", -7.58),
        "Coordenada Y": values.get("lat", 42.801),
        "Tipo/categoría del punto": kind,
        "Titulares": "NOME APELIDO",
        "Servicio de urgencias": urgent,
        "Indicador público / privado": ownership,
        "Tipo de centro": centre,
    }


def build_shop(osm_id="n1", name="Café Sol", tag="amenity=cafe", hours=None, web=None, **position):
    properties = {"osm_id": osm_id, "nome": name, "tag": tag, "horario": hours, "web": web}
    return build_feature(properties, **position)


def build_waypoint(osm_id="node/1", *, lat=42.801, lng=-7.58, **properties):
    defaults = {"routeId": "coast", "osmId": osm_id, "name": "Albergue Sol", "subtype": "hostel"}
    return build_feature(defaults | properties, lat=lat, lng=lng, feature_id=f"lodging-{osm_id}")


def build_boundary(code, name, west, east):
    ring = [[west, 42.7], [east, 42.7], [east, 42.9], [west, 42.9], [west, 42.7]]
    return {
        "geometry": {"type": "Polygon", "coordinates": [ring]},
        "properties": {"codigo_ine": code, "nome": name},
    }
