# Sourced by .ci/run, as root. Node comes with the machine.

install_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@"
}

export PATH="$PATH:/usr/local/go/bin:/opt/rambla-go/bin"
command -v go >/dev/null || micromamba create -y -p /opt/rambla-go -c conda-forge 'go>=1.26'
# The race detector needs a C compiler.
command -v gcc >/dev/null || install_packages gcc libc6-dev
export CC=gcc CGO_ENABLED=1
command -v chromium >/dev/null || install_packages chromium
command -v pg_dump >/dev/null || install_packages postgresql-client

if [ -z "${DATABASE_URL:-}" ]; then
  command -v pg_ctlcluster >/dev/null || install_packages postgresql
  if ! pg_isready -q -h localhost; then
    pg_ctlcluster --skip-systemctl-redirect "$(ls /etc/postgresql | sort -n | tail -n 1)" main start
  fi
  if ! psql -w -h localhost -d postgres -c '' 2>/dev/null; then
    role_password=$(od -An -N16 -tx1 /dev/urandom | tr -d ' \n')
    su postgres -c 'psql -q' <<SQL
SELECT 'CREATE ROLE rambla_ci' WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'rambla_ci') \gexec
ALTER ROLE rambla_ci LOGIN CREATEDB PASSWORD '$role_password';
SQL
    export DATABASE_URL="postgres://rambla_ci:$role_password@localhost/rambla_dev"
  fi
fi
