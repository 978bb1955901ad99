from tests.catalog.builders import build_route, build_stage, build_text


def test_route_length_counts_the_main_line_only(files):
    variant = {"id": "hill", "name": build_text("Hill"), "stage_ids": ["coast-hill-1"]}
    files.write("routes/coast.yaml", build_route(variants=[variant]))
    files.write("stages/coast-hill-1.yaml", build_stage())

    assert files.read().routes[0].length_km == 21.0


def test_variant_stage_starts_after_the_stages_before_it(files):
    variant = {"id": "hill", "name": build_text("Hill"), "stage_ids": ["coast-1", "coast-hill-1"]}
    files.write("routes/coast.yaml", build_route(variants=[variant]))
    files.write("stages/coast-hill-1.yaml", build_stage())

    stages = files.read().stages

    assert [(stage.id, stage.variant_id, stage.order, stage.start_km) for stage in stages] == [
        ("coast-1", None, 1, 0),
        ("coast-2", None, 2, 9),
        ("coast-hill-1", "hill", 1, 9),
    ]


def test_added_route_file_is_listed_by_its_order(files):
    files.write("routes/river.yaml", build_route(order=0, stage_ids=["river-1"]))
    files.write("stages/river-1.yaml", build_stage())

    assert [route.id for route in files.read().routes] == ["river", "coast"]


def test_route_texts_come_from_their_own_file(files):
    files.write("texts/routes/coast.yaml", {"description": {"en": "Flat"}, "notes": {"en": "Wet"}})

    route = files.read().routes[0]

    assert (route.description, route.notes) == ({"en": "Flat"}, {"en": "Wet"})


def test_missing_text_file_gives_empty_texts(files):
    assert files.read().routes[0].description == {}


def test_route_name_needs_every_language(files):
    files.write("routes/coast.yaml", build_route(name=build_text("Coast") | {"de": ""}))

    assert files.read_error() == "routes/coast.yaml: name: Value error, missing languages: de"


def test_route_cannot_list_a_stage_without_a_file(files):
    files.write("routes/coast.yaml", build_route(stage_ids=["coast-9"]))

    assert files.read_error() == "routes/coast.yaml: stage_ids: unknown id coast-9"


def test_route_cannot_list_a_stage_of_another_route(files):
    files.write("routes/river.yaml", build_route(stage_ids=["coast-1"]))

    assert files.read_error() == "routes/river.yaml: stage_ids: coast-1 does not start with river-"


def test_route_cannot_cite_an_unlisted_source(files):
    files.write("routes/coast.yaml", build_route(source_ids=["blog"]))

    assert files.read_error() == "routes/coast.yaml: source_ids: unknown id blog"
