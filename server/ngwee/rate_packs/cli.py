"""`flask packs`: validate and publish a pack file."""

from typing import IO

import click
from flask.cli import AppGroup

from ngwee.audit import CLI_ACTOR
from ngwee.rate_packs.differences import compare_parts
from ngwee.rate_packs.pack_file import read_pack_file
from ngwee.rate_packs.parts import split_pack
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.publishing import publish_pack, validate_next_pack
from ngwee.rate_packs.queries import find_latest_pack, load_parts

commands = AppGroup("packs", help="Manage rate packs.")


@commands.command("publish")
@click.argument("pack_file", type=click.File("rb"))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Validate without publishing.")
@click.option("--yes", "is_confirmed", is_flag=True, help="Accept changes that look like slips.")
def publish_file(pack_file: IO[bytes], is_dry_run: bool, is_confirmed: bool) -> None:
    """Validate PACK_FILE and publish it under its own version."""
    try:
        pack = read_pack_file(pack_file)
        published_pack = find_latest_pack()
        validate_next_pack(pack, published_pack)
        slip_lines = [
            f"{part.title}, {slip.name}: {slip.new_text}. {slip.slip_warning}"
            for part in compare_parts(load_parts(published_pack), split_pack(pack))
            for slip in part.slips
        ]
        for line in slip_lines:
            click.echo(line)
        if is_dry_run:
            click.echo(f"Pack {pack['version']} is valid and can be published.")
            return
        if slip_lines and not is_confirmed:
            click.confirm("Are these figures right?", abort=True)
        click.echo(f"Published pack {publish_pack(pack, CLI_ACTOR)}.")
    except InvalidPackError as error:
        raise click.ClickException(str(error)) from error
